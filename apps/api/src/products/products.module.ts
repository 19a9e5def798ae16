import { Module } from '@nestjs/common'
import { Entitlements } from './entitlements'
import { ProductsController } from './products.controller'
import { ProductsService } from './products.service'

@Module({
  controllers: [ProductsController],
  providers: [ProductsService, Entitlements],
  exports: [ProductsService, Entitlements],
})
export class ProductsModule {}
