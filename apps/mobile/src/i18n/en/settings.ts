export const settings = {
  title: 'Settings',
  yourAccount: 'Your account',
  groups: {
    display: 'Display',
    help: 'Help',
    account: 'Account and data',
  },
  profile: 'Profile',
  profileSummary: 'Name, food and household',
  glucose: 'Units and target range',
  glucoseSummary: '{{low}}–{{high}} {{unit}}',
  hba1cUnit: 'HbA1c unit',
  unitHint: 'Changing a unit converts how your readings are shown. None of them is altered.',
  saved: 'Settings saved',
  meters: 'Paired meters',
  language: 'Language',
  languageHint: 'Recipes are in English, whichever language you choose.',
  languages: {
    system: 'Same as my phone',
    en: 'English',
    fr: 'Français',
  },
  appearance: 'Appearance',
  appearances: {
    system: 'Same as my phone',
    light: 'Light',
    dark: 'Dark',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your diary and plan stay on this phone. Sign in again with {{email}} to see them.',
  support: {
    title: 'Contact support',
    introTitle: 'How can we help?',
    introMessage: 'Ask a question about the app, or tell us what isn’t working.',
    medicalNotice:
      'We can’t answer medical questions. Please take those to a healthcare professional.',
    message: 'Your message',
    messageRequired: 'Write your message first',
    email: 'Email for our reply',
    privacy: 'Only your message and this address are sent. No reading is attached.',
    send: 'Send message',
    failedTitle: 'Your message wasn’t sent',
    failedMessage: 'Your text is still here. Try again, or email it to {{address}}.',
    useMailApp: 'Send by email instead',
    mailSubject: 'Steadyfork support',
    sentTitle: 'Message sent',
    sentMessage: 'Thank you. We’ll reply to {{email}}.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    storageTitle: 'What is stored where',
    storage: {
      phone: {
        title: 'On your phone',
        text: 'Your profile, diary, meters, plan, shopping list, favourites and scan history. They are never sent to our server, but your phone’s own backup can include them.',
      },
      server: {
        title: 'On our server',
        text: 'Your email address, your sign-ins and the messages you send to support. A barcode you scan is sent to look up the product.',
      },
    },
    contentTitle: 'Recipes and articles',
    authorship:
      'They are written by an AI language model. No dietitian or clinician has reviewed them, unless a recipe names its reviewer.',
    limitsTitle: 'Nutrition limits',
    limitsSubtitle: 'The most that a serving of any recipe can contain',
    mealGroups: {
      breakfast: 'Breakfast',
      main: 'Lunch and dinner',
      snack: 'Snack',
    },
    limits:
      '{{carbsG}} g carbohydrate, {{kcal}} kcal, {{freeSugarsG}} g free sugars, {{satFatG}} g saturates, {{sodiumMg}} mg sodium',
    limitsNote:
      'Above 15 g of carbohydrate, a serving also has at least 1 g of fibre for every 10 g. These limits are our own reading of dietary guidance, not an official standard or a personal target.',
    creditsTitle: 'Credits',
    credits: {
      nutrition: {
        title: 'USDA SR28',
        text: 'Nutrients in recipes, from the US Department of Agriculture. Public domain.',
      },
      typeface: {
        title: 'Plus Jakarta Sans',
        text: 'Typeface by Tokotype. SIL Open Font License.',
      },
      icons: {
        title: 'Lucide',
        text: 'Icons. ISC License.',
      },
    },
  },
}
