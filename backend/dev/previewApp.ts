import cors from 'cors'
import express, { type Express } from 'express'
import onHeaders from 'on-headers'

/** Wraps the app with the headers that only the browser preview needs. */
export function allowPreviewOrigin(app: Express): Express {
  return express()
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 3600 }))
    .use((_request, response, next) => {
      onHeaders(response, () => response.set('Cross-Origin-Resource-Policy', 'cross-origin'))
      next()
    })
    .use(app)
}
