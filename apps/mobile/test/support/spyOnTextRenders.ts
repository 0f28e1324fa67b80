import * as textModule from '../../src/components/Text'

/**
 * Call before the app renders. Returns a function that lists the content of every Text that has
 * rendered since its previous call.
 */
export function spyOnTextRenders(): () => unknown[] {
  const spy = jest.spyOn(textModule, 'Text')
  return function takeRenderedTexts() {
    const texts = spy.mock.calls.map(([props]) => props.children)
    spy.mockClear()
    return [...new Set(texts)]
  }
}
