import { useState } from 'react'
import { WebView } from 'react-native-webview'
import type { HtmlPreviewProps } from '../adapters'

export function HtmlPreview({ html, label }: HtmlPreviewProps) {
  // The system may end the web process while another app is in front, which leaves the view blank.
  const [restartCount, setRestartCount] = useState(0)
  const restartWebView = () => setRestartCount((count) => count + 1)

  return (
    <WebView
      key={restartCount}
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
    />
  )
}
