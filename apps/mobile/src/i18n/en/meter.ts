export const meter = {
  title: 'Glucose meter',
  search: 'Search for my meter',
  searchAgain: 'Search again',
  showInstructions: 'How to pair',
  pairAnother: 'Pair another meter',
  typeReading: 'Type a reading instead',
  sync: 'Sync',
  syncNamed: 'Sync {{name}}',
  syncAgain: 'Sync again',
  lastSync: 'Last sync: {{time}}',
  neverSynced: 'First sync not finished',
  instructions: {
    title: 'Connect your meter',
    message: 'Copy readings from your meter to your diary, with no typing.',
    switchOn: { title: 'Switch your meter on', hint: 'Take any test strip out first.' },
    pairingMode: {
      title: 'Start pairing mode',
      hint: 'Look for Wireless or Bluetooth in its settings, or hold its button until a light flashes. Its manual shows how.',
    },
    keepClose: { title: 'Keep it near your phone', hint: 'Then search with the button below.' },
    compatibility:
      'Made for meters that use the Bluetooth glucose standard, such as Accu-Chek, Contour, CareSens and TRUE METRIX AIR.',
  },
  searching: {
    title: 'Looking for your meter…',
    message: 'Keep it in pairing mode, next to your phone.',
  },
  found: {
    title: 'Choose your meter',
    message: 'Its name may end with part of its serial number.',
    action: 'Tap to connect',
  },
  passkey: {
    title: 'If your phone asks for a code',
    message:
      'Type the six digits on your meter’s screen or on its label. The request may arrive as a notification.',
  },
  connecting: {
    title: 'Connecting…',
    message: 'Switch {{name}} on and keep it next to your phone.',
  },
  importing: {
    title: 'Copying your readings…',
    message: 'Keep {{name}} next to your phone.',
    received: 'Received: {{receivedCount, number}}',
    receivedOfTotal: '{{receivedCount, number}} of {{expectedCount, number}}',
  },
  summary: {
    title: 'Your diary is up to date',
    titleWithSkipped: 'Sync finished',
    new_one: '{{count, number}} new',
    new_other: '{{count, number}} new',
    duplicates_one: '{{count, number}} duplicate skipped',
    duplicates_other: '{{count, number}} duplicates skipped',
    counts: {
      new: 'New readings',
      duplicate: 'Already in your diary',
      controlSolution: 'Control-solution tests',
      invalid: 'Unreadable or out of range',
      future: 'Dated in the future',
    },
    showAll: 'Show all {{total, number}}',
    seeDiary: 'See my diary',
  },
  interrupted: {
    title: 'The connection was lost',
    cancelledTitle: 'Sync stopped',
    message:
      'What was copied is safe in your diary. Switch your meter on and sync again for the rest.',
  },
  outOfRange: {
    title: 'HI or LO results',
    message:
      'These were too high or too low to measure, so they are not in your diary. Your meter’s manual explains them.',
    high: 'HI · {{time}}',
    low: 'LO · {{time}}',
  },
  clock: {
    title: 'Check your meter’s clock',
    future: 'These readings are dated in the future, so they were skipped. You can type them in.',
    suspect: 'Its date or time may be wrong. You can correct a reading’s time in your diary.',
  },
  failures: {
    bluetooth_off: {
      title: 'Bluetooth is off',
      message: 'Turn Bluetooth on in your phone’s settings, then come back here.',
    },
    permission_denied: {
      title: 'Allow Bluetooth',
      message:
        'Steadyfork needs your permission to reach your meter. In Settings, allow Bluetooth or Nearby devices (Location on older Android phones).',
    },
    location_off: {
      title: 'Location is off',
      message:
        'This phone only finds Bluetooth devices while Location is on. Steadyfork never reads where you are.',
    },
    stale_pairing: {
      title: 'Your meter needs pairing again',
      message:
        'It no longer recognises this phone. Forget the meter in your phone’s Bluetooth settings, put it in pairing mode, then try again. Your readings stay.',
    },
    bluetooth_unsupported: {
      title: 'This phone can’t connect to meters',
      message: 'It doesn’t have the kind of Bluetooth that meters use.',
    },
    unsupported_meter: {
      title: 'This meter isn’t supported',
      message: 'It sends its readings in a way that Steadyfork can’t copy reliably.',
    },
    none_found: {
      title: 'No meter found',
      message:
        'Pairing mode only lasts a short while. Start it again, and close any other app that uses your meter.',
    },
    scan_failed: {
      title: 'The search didn’t start',
      message: 'Wait a moment, or turn Bluetooth off and on, then try again.',
    },
    not_reachable: {
      title: 'We couldn’t reach your meter',
      message: 'Switch it on and keep it next to your phone. On a new phone, pair it again.',
    },
    pairing_failed: {
      title: 'Pairing didn’t finish',
      message: 'Start pairing mode again, and type the meter’s code when your phone asks for it.',
    },
    no_answer: {
      title: 'Your meter stopped answering',
      message: 'Nothing has been lost. Switch it on, keep it next to your phone and try again.',
    },
    save_failed: {
      title: 'Some readings weren’t saved',
      message: 'They are still on your meter. Check your phone has free space and try again.',
    },
  },
  settings: {
    title: 'Paired meters',
    emptyTitle: 'No meter paired',
    pair: 'Pair a meter',
    hint: 'Switch your meter on before you sync. Steadyfork only reads from it, and never changes or deletes anything on it.',
    forget: 'Forget',
    forgetNamed: 'Forget {{name}}',
    forgetTitle: 'Forget {{name}}?',
    forgetMessage:
      'Its readings stay in your diary. To unpair it completely, also remove it in your phone’s Bluetooth settings.',
    forgetConfirm: 'Forget meter',
  },
}
