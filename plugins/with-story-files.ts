import type { ConfigPlugin } from 'expo/config-plugins';

const FORMAT = 'Open Board Format';
const EXTENSIONS = ['obz', 'obf'];
/** Android knows no type for these files, and a content address need not hold a file's name. */
const ANDROID_TYPES = [...EXTENSIONS, 'octet-stream', 'zip'].map((type) => `application/${type}`);

const appleType = (extension: string) => `org.openboardformat.${extension}`;

/** Lists the app under "Open with" for story files. */
const withStoryFiles: ConfigPlugin = (config) => ({
  ...config,
  android: {
    ...config.android,
    intentFilters: [
      ...(config.android?.intentFilters ?? []),
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      // iOS then hands over a copy, which the app is free to move.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: FORMAT,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: EXTENSIONS.map(appleType),
        },
      ],
      UTImportedTypeDeclarations: EXTENSIONS.map((extension) => ({
        UTTypeIdentifier: appleType(extension),
        UTTypeDescription: FORMAT,
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': [extension],
          'public.mime-type': [`application/${extension}`],
        },
      })),
    },
  },
});

export default withStoryFiles;
