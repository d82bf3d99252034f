import { linkPaths } from '@pov/contract';
import type { Server } from '@pov/server';

export interface AppIdentities {
  iosTeamId?: string;
  iosBundleId: string;
  androidPackage: string;
  androidFingerprints: string[];
}

/** Serves the files by which iOS and Android open this origin's links in the app. */
export function serveAssociationFiles(server: Server, apps: AppIdentities): void {
  if (apps.iosTeamId) {
    const appIDs = [`${apps.iosTeamId}.${apps.iosBundleId}`];
    const components = Object.values(linkPaths).map((path) => ({
      '/': path.replace(/:\w+/g, '*'),
    }));
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs, components }] },
    }));
  }

  // On Android, the app's manifest lists the paths.
  if (apps.androidFingerprints.length > 0) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: apps.androidPackage,
          sha256_cert_fingerprints: apps.androidFingerprints,
        },
      },
    ]);
  }
}
