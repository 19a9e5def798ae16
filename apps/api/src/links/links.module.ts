import { Module } from '@nestjs/common'
import { Brands } from './brands'
import { CustomerLinks } from './customer-links'
import { LinksController } from './links.controller'

@Module({
  controllers: [LinksController],
  providers: [Brands, CustomerLinks],
  exports: [Brands, CustomerLinks],
})
export class LinksModule {}
