import { Readable } from 'node:stream'
import { routes } from '@business-day/shared'
import { Controller, StreamableFile } from '@nestjs/common'
import { invalid } from '../core/errors'
import { Handle, type Call } from '../http/handle'
import { CustomerExport } from './export'
import { CustomerImport } from './import'
import { ImportRuns } from './import-runs'

function bytesOf([file]: Express.Multer.File[]): Buffer {
  if (!file) throw invalid('file', 'Choose a CSV file.')
  return file.buffer
}

@Controller()
export class CustomerFilesController {
  constructor(
    private readonly importer: CustomerImport,
    private readonly runs: ImportRuns,
    private readonly exporter: CustomerExport,
  ) {}

  @Handle(routes.previewImport)
  preview({ actor, files, body }: Call<typeof routes.previewImport>) {
    return this.importer.preview(actor, bytesOf(files), body)
  }

  @Handle(routes.startImport)
  start({ actor, files, body }: Call<typeof routes.startImport>) {
    return this.importer.start(actor, bytesOf(files), body)
  }

  @Handle(routes.latestImport)
  async latest({ actor }: Call<typeof routes.latestImport>) {
    return { run: await this.runs.latest(actor) }
  }

  @Handle(routes.exportCustomers)
  export({ actor, response }: Call<typeof routes.exportCustomers>) {
    // Left to itself Nest would end the reply cleanly, and half a list would pass for the whole.
    return new StreamableFile(Readable.from(this.exporter.csv(actor), { objectMode: false }), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="customers.csv"',
    }).setErrorHandler(() => response.destroy())
  }
}
