import { Module } from '@nestjs/common'
import { PicturesModule } from '../pictures/pictures.module'
import { IssuesController } from './issues.controller'
import { IssuesService } from './issues.service'

@Module({ imports: [PicturesModule], controllers: [IssuesController], providers: [IssuesService] })
export class IssuesModule {}
