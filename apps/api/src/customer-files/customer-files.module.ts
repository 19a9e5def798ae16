import { Module } from '@nestjs/common'
import { ProductsModule } from '../products/products.module'
import { CustomerFilesController } from './customer-files.controller'
import { CustomerExport } from './export'
import { CustomerImport } from './import'
import { ImportRuns } from './import-runs'

@Module({
  imports: [ProductsModule],
  controllers: [CustomerFilesController],
  providers: [CustomerImport, ImportRuns, CustomerExport],
})
export class CustomerFilesModule {}
