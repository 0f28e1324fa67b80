// The development entry point: the same <App>, with stand-ins for what needs a phone.
import { App } from '@steadyfork/mobile/src/App'
import { registerRootComponent } from 'expo'
import { PreviewPage } from './panel/PreviewPage'
import { exposePreviewControls } from './previewControls'
import { standInAdapters } from './standIns/adapters'

const MAX_PHONE_WIDTH = 700

// A wide window shows the app in a phone-sized frame, which loads this page again.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PreviewPage)
} else {
  exposePreviewControls()
  registerRootComponent(() => <App adapters={standInAdapters} />)
}
