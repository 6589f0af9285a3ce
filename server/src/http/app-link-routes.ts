import { Hono } from 'hono';
import type { AppEnv } from './env';

/** The files by which iOS and Android verify that this server's links may open the installed app. */
export const appLinkRoutes = new Hono<AppEnv>()
  .get('/apple-app-site-association', (context) => {
    const { IOS_APP_ID } = context.var.services.settings;
    if (!IOS_APP_ID) return context.notFound();
    return context.json({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': '/api/*', exclude: true }, { '/': '/*' }] }] },
    });
  })
  .get('/assetlinks.json', (context) => {
    const { ANDROID_APP_ID, ANDROID_CERTIFICATE_SHA256 } = context.var.services.settings;
    if (!ANDROID_APP_ID || !ANDROID_CERTIFICATE_SHA256) return context.notFound();
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_APP_ID,
      sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
    };
    return context.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });
