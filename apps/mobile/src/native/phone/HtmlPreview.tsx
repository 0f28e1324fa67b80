import { WebView } from 'react-native-webview'
import type { HtmlPreviewProps } from '../adapters'

export function HtmlPreview({ html, label }: HtmlPreviewProps) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['about:blank']}
      javaScriptEnabled={false}
    />
  )
}
