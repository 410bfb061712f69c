import { COVER_PHOTOS } from '../../../assets/coverPhotos';

interface License {
  name: string;
  /** Absent for the public domain. */
  url?: string;
}

export interface Credit {
  title: string;
  description: string;
  license: License;
  sourceUrl?: string;
  /** The asset id of a thumbnail. */
  photo?: number;
}

interface CreditSection {
  title: string;
  footnote?: string;
  credits: Credit[];
}

const CC_BY_4 = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC_BY_3 = { name: 'CC BY 3.0', url: 'https://creativecommons.org/licenses/by/3.0/' };
const CC0 = { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' };
const ODBL = { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' };
const OFL = { name: 'OFL 1.1', url: 'https://openfontlicense.org/' };
const PUBLIC_DOMAIN = { name: 'Public domain' };

export const CREDIT_SECTIONS: CreditSection[] = [
  {
    title: 'Photos',
    footnote: 'All photos were resized. Life and Sunset were also cropped.',
    credits: [
      {
        title: 'Picos de Europa',
        description: 'Aitzol Berasategi, 2018',
        license: CC_BY_4,
        photo: COVER_PHOTOS['alpine-trail'].source,
      },
      {
        title: 'Aitzgorri',
        description: 'Aitzol Berasategi, 2018',
        license: CC_BY_4,
        photo: COVER_PHOTOS['autumn-ridge'].source,
      },
      {
        title: 'Life',
        description: 'Aitzol Berasategi, 2018',
        license: CC_BY_4,
        photo: COVER_PHOTOS['forest-creek'].source,
      },
      {
        title: 'Sunset',
        description: 'Aitzol Berasategi, 2018',
        license: CC_BY_4,
        photo: COVER_PHOTOS['summit-sunset'].source,
      },
      {
        title: 'Seeding',
        description: 'Clemens Engelhardt, 2018',
        license: CC0,
        photo: COVER_PHOTOS['evening-meadow'].source,
      },
    ],
  },
  {
    title: 'Map',
    footnote:
      'The map data was modified: it was simplified, recoloured and merged. The built-in map is available under the ODbL, and is too coarse to navigate by.',
    credits: [
      {
        title: '© OpenStreetMap contributors',
        description: 'Coastline, lakes and detailed maps',
        license: ODBL,
        sourceUrl: 'https://www.openstreetmap.org/copyright',
      },
      {
        title: 'GeoNames',
        description: 'Towns and region names',
        license: CC_BY_4,
        sourceUrl: 'https://www.geonames.org/',
      },
      {
        title: 'KDE Marble',
        description: 'Peaks',
        license: CC_BY_3,
        sourceUrl: 'https://marble.kde.org/',
      },
      {
        title: 'Natural Earth',
        description: 'Shading and other features',
        license: PUBLIC_DOMAIN,
        sourceUrl: 'https://www.naturalearthdata.com/',
      },
      { title: 'NASA Blue Marble', description: 'Land colour', license: PUBLIC_DOMAIN },
      { title: 'US Census Gazetteer', description: 'Small US towns', license: PUBLIC_DOMAIN },
    ],
  },
  {
    title: 'Fonts',
    credits: [
      {
        title: 'Pretendard',
        description: 'Kil Hyung-jin',
        license: OFL,
        sourceUrl: 'https://github.com/orioncactus/pretendard',
      },
      {
        title: 'Caveat',
        description: 'The Caveat Project Authors',
        license: OFL,
        sourceUrl: 'https://github.com/googlefonts/caveat',
      },
      {
        title: 'Source Sans 3',
        description: 'Adobe',
        license: OFL,
        sourceUrl: 'https://github.com/adobe-fonts/source-sans',
      },
    ],
  },
];
