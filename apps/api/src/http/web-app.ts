import { Router } from 'express'
import staticFiles from 'express-static-gzip'

/** The server's own top-level paths. Any other page is a screen of the app. */
export const serverPaths = /^\/(api|c|book|\.well-known)(\/|$)/

const hashedName = /[.-][0-9a-f]{32}[.@]/

/** Serves the exported web app, compressed at build time. */
export function webApp(directory: string): Router {
  const files = staticFiles(directory, {
    serveStatic: {
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          hashedName.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  })
  return Router().use((request, response, next) => {
    if (serverPaths.test(request.path)) return next()
    if (!/\.\w+$/.test(request.path)) request.url = '/index.html'
    files(request, response, next)
  })
}
