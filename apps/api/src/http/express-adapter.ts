import { createServer, IncomingMessage, ServerResponse } from 'node:http'
import type { NestApplicationOptions } from '@nestjs/common'
import { ExpressAdapter } from '@nestjs/platform-express'
import type { Express } from 'express'

/** Makes `prototype` a twin of one of an Express app's own. */
const twinOf = <Prototype>(original: Prototype, prototype: object) =>
  Object.defineProperties(
    Object.setPrototypeOf(prototype, Object.getPrototypeOf(original) as object),
    Object.getOwnPropertyDescriptors(original),
  ) as Prototype

/**
 * Express swaps the prototype of every request and response, which makes V8 slow at all that
 * touches them afterwards. Here they are born with that prototype, so the swap changes nothing.
 */
export class QuickExpressAdapter extends ExpressAdapter {
  override initHttpServer(options: NestApplicationOptions): void {
    super.initHttpServer(options)
    const express = this.getInstance<Express>()
    class Request extends IncomingMessage {}
    class Response extends ServerResponse<Request> {}
    express.request = twinOf(express.request, Request.prototype)
    express.response = twinOf(express.response, Response.prototype)
    this.setHttpServer(
      createServer({ IncomingMessage: Request, ServerResponse: Response }, express),
    )
  }
}
