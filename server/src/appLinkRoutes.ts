import type { FastifyInstance } from 'fastify';

import type { Context } from './context';

const ANDROID_PACKAGE = 'app.denk';

/** Lets links to the web app open the phone apps, where they are installed. */
export async function appLinkRoutes(
  app: FastifyInstance,
  { settings: { apple, androidCertificate } }: Context,
): Promise<void> {
  if (apple) {
    const appIDs = [`${apple.teamId}.${apple.bundleId}`];
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs, components: [{ '/': '/app/*' }] }] },
    }));
  }

  if (androidCertificate) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: [androidCertificate],
        },
      },
    ]);
  }
}
