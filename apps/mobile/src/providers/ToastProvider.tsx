import { useEffect, useState, type PropsWithChildren } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Toast, type ToastContent } from '../components/Toast'
import { createRequiredContext } from './createRequiredContext'

const MESSAGE_DURATION_MS = 4000
const ACTION_DURATION_MS = 10_000

const [ToastContext, useToast] =
  createRequiredContext<(toast: ToastContent) => void>('ToastProvider')
export { useToast }

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null)

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    )
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  )
}
