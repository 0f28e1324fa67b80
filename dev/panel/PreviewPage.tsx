import { useEffect, useRef, useState } from 'react'
import type { SharedItem } from '../standIns/sharedItems'
import { readSwitch, writeSwitch, type SwitchName } from '../switches'

const SWITCHES: { name: SwitchName; label: string; values: string[] }[] = [
  {
    name: 'cameraPermission',
    label: 'Camera permission',
    values: ['undetermined', 'granted', 'denied'],
  },
  { name: 'bluetooth', label: 'Bluetooth', values: ['on', 'off', 'denied'] },
  {
    name: 'meter',
    label: 'Simulated meter',
    values: [
      'nearby',
      'absent',
      'drops',
      'stale',
      'mixed',
      'pauses-search',
      'pauses-pairing',
      'pauses-transfer',
    ],
  },
]

const STYLES = {
  page: {
    flex: 1,
    display: 'flex',
    gap: 40,
    justifyContent: 'center',
    alignItems: 'center',
    background: '#D9E2DC',
    color: '#12261E',
    font: '14px Arial, sans-serif',
  },
  phone: {
    width: 390,
    height: 'min(844px, 96vh)',
    border: 0,
    borderRadius: 36,
    boxShadow: '0 12px 40px #12261E33',
  },
  panel: { display: 'grid', gap: 14, width: 230 },
  control: {
    padding: 8,
    border: '1px solid #B5C4BB',
    borderRadius: 10,
    background: '#FFFFFF',
    color: 'inherit',
    font: 'inherit',
  },
  field: { display: 'grid', gap: 4 },
}

function SharedItemLink({ item }: { item: SharedItem }) {
  const type = item.kind === 'pdf' ? 'text/html;charset=utf-8' : 'text/plain;charset=utf-8'
  return (
    <a
      href={URL.createObjectURL(new Blob([item.content], { type }))}
      target="_blank"
      rel="noreferrer"
      download={item.kind === 'file' ? item.name : undefined}
    >
      Opened or shared: {item.name}
    </a>
  )
}

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null)
  const [barcode, setBarcode] = useState('3017620422003')
  const [sharedItem, setSharedItem] = useState<SharedItem>()

  useEffect(() => {
    const handleMessage = ({ data }: MessageEvent) =>
      data.sharedItem && setSharedItem(data.sharedItem)
    window.addEventListener('message', handleMessage)
    return () => window.removeEventListener('message', handleMessage)
  }, [])

  const showBarcode = () =>
    frameRef.current?.contentWindow?.postMessage({ barcode: { text: barcode, format: 'ean13' } })
  const loadSampleData = () =>
    frameRef.current?.contentWindow?.preview.loadSampleData().then(() => location.reload(), alert)

  return (
    <div style={STYLES.page}>
      <iframe ref={frameRef} title="Steadyfork" src="/" style={STYLES.phone} />
      <aside style={STYLES.panel}>
        <div>
          <b>Test login</b>
          <br />
          demo@steadyfork.test
          <br />
          Code 123456
        </div>
        <button style={STYLES.control} onClick={loadSampleData}>
          Load sample data
        </button>
        {SWITCHES.map(({ name, label, values }) => (
          <label key={name} style={STYLES.field}>
            {label}
            <select
              style={STYLES.control}
              defaultValue={readSwitch(name)}
              onChange={(event) => writeSwitch(name, event.target.value)}
            >
              {values.map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        <div style={STYLES.field}>
          <input
            style={STYLES.control}
            aria-label="Barcode"
            value={barcode}
            onChange={(event) => setBarcode(event.target.value)}
          />
          <button style={STYLES.control} onClick={showBarcode}>
            Show barcode to the camera
          </button>
        </div>
        {sharedItem && <SharedItemLink item={sharedItem} />}
      </aside>
    </div>
  )
}
