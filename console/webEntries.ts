import { linkPaths } from '@pov/contract';

/** Where the scripts and styles of both entries are served. */
export const webAssetBase = '/web/';

/** Each HTML file and the route patterns that serve it. */
export const webEntries = {
  'console.html': ['/console'],
  'pages.html': [
    '/report',
    '/delete-account',
    '/terms',
    '/privacy',
    '/support',
    '/child-safety',
    ...Object.values(linkPaths),
  ],
};
