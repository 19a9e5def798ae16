import { Module } from '@nestjs/common'
import { CustomerLinks } from './customer-links'
import { LinksController } from './links.controller'

@Module({ controllers: [LinksController], providers: [CustomerLinks], exports: [CustomerLinks] })
export class LinksModule {}
