import { Controller, Get } from '@nestjs/common'
import { notFound } from '../core/errors'
import { Settings } from '../core/settings'
import { PublicPages } from '../http/handle'

/** The files that iOS and Android read before they let an app use this domain's passkeys. */
@PublicPages()
@Controller('.well-known')
export class AppLinksController {
  constructor(private readonly settings: Settings) {}

  @Get('apple-app-site-association')
  apple() {
    const { id, appleTeamId } = this.settings.phoneApp
    if (!appleTeamId) throw notFound('file')
    return { webcredentials: { apps: [`${appleTeamId}.${id}`] } }
  }

  @Get('assetlinks.json')
  android() {
    const { id, androidCertificates } = this.settings.phoneApp
    if (androidCertificates.length === 0) throw notFound('file')
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: id,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]
  }
}
