import { useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { WebView } from 'react-native-webview'
import type { HtmlPreviewProps } from '../adapters'

/** Android applies the font scale, and beyond this a table no longer fits. Pinching zooms further. */
const MAX_FONT_SCALE = 1.3

export function HtmlPreview({ html, label }: HtmlPreviewProps) {
  const { fontScale } = useWindowDimensions()
  // The system may end the web process while another app is in front, which leaves the view blank.
  const [restartCount, setRestartCount] = useState(0)
  const restartWebView = () => setRestartCount((count) => count + 1)

  return (
    <WebView
      key={restartCount}
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      textZoom={Math.round(100 * Math.min(fontScale, MAX_FONT_SCALE))}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
    />
  )
}
