import 'reflect-metadata'
import { limits } from '@business-day/shared'
import { NestFactory } from '@nestjs/core'
import type { NestExpressApplication } from '@nestjs/platform-express'
import type { RequestHandler } from 'express'
import helmet from 'helmet'
import { AppModule } from './app.module'
import type { Surroundings } from './core/core.module'
import { QuickExpressAdapter } from './http/express-adapter'
import { webApp } from './http/web-app'

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The scanner's decoder is WebAssembly, and picked photos are blobs.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
})

const stampAndLog =
  ({ clock, log }: Surroundings): RequestHandler =>
  (request, response, next) => {
    const began = performance.now()
    // Phones correct their clocks by this.
    response.setHeader('X-Server-Time', clock.now())
    response.setHeader('Cache-Control', 'no-store')
    response.once('finish', () =>
      log.info('request', {
        method: request.method,
        // The pattern, because the address itself can hold a search or a private link.
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - began),
      }),
    )
    next()
  }

/** The API, ready to listen. With `webDir` it serves the web app too. */
export async function createApp(
  surroundings: Surroundings,
  webDir?: string,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.using(surroundings),
    new QuickExpressAdapter(),
    {
      logger: false,
      bodyParser: false,
      abortOnError: false,
    },
  )
  app.disable('etag')
  app.set('trust proxy', surroundings.settings.trustProxy ?? false)
  app.use(securityHeaders, stampAndLog(surroundings))
  if (webDir) app.use(webApp(webDir))
  app.useBodyParser('json', { limit: limits.jsonBytes })
  app.useBodyParser('urlencoded', { limit: limits.jsonBytes, extended: false })
  return app.init()
}
