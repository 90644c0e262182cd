import type { LinkingOptions, ParamListBase } from '@react-navigation/native';

const tab = (path: string, first: string, screens: object) => ({
  path,
  initialRouteName: first,
  screens: {
    PostDetail: 'posts/:id',
    Performances: 'performances',
    ...screens,
  },
});

/** The browser app's addresses. */
export const linking = {
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          ArTab: tab('ar', 'ArScan', { ArScan: '' }),
          StreetTab: tab('street', 'Street', {
            Street: {
              screens: {
                CityHub: 'hub',
                Shops: 'shops',
                Exhibitions: 'exhibitions',
              },
            },
            Building: 'shops/:id',
            ExhibitionDetail: 'exhibitions/:id',
          }),
          ParkTab: tab('park', 'Park', { Park: '' }),
          MapTab: tab('map', 'ParkMap', { ParkMap: '' }),
          MoreTab: tab('more', 'More', {
            More: '',
            SmartServices: 'services',
            Console: 'console',
          }),
        },
      },
      PhotoZone: 'photo/:postId',
      ArGame: 'game/:postId/:id',
      SignIn: 'sign-in',
      RecordForm: {
        path: 'edit/:resource/:id?',
        parse: { preset: JSON.parse },
        stringify: { preset: JSON.stringify },
      },
      Holidays: 'holidays',
      Marker: 'markers/:postId',
      MarkerSheet: 'markers',
    },
  },
} as LinkingOptions<ParamListBase>;
