import { fireEvent, render, screen } from '@testing-library/react-native'
import { HtmlPreview } from '../../src/native/phone/HtmlPreview'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

const getWebView = () => screen.getByLabelText('PDF preview')

beforeEach(() => {
  render(<HtmlPreview html="<p>126</p>" label="PDF preview" />)
})

describe('HtmlPreview', () => {
  it('shows the HTML without scripts', () => {
    expect(getWebView().props).toMatchObject({
      source: { html: '<p>126</p>' },
      javaScriptEnabled: false,
    })
  })

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'creates a new web view after %s',
    (eventName) => {
      const firstWebView = getWebView()

      fireEvent(firstWebView, eventName)

      expect(getWebView() === firstWebView).toBe(false)
    },
  )
})
