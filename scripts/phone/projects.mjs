import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import { inMobile, packageOf, readJson, readText } from './tools.mjs';

const ICON_FONTS =
  '../node_modules/@react-native-vector-icons/material-icons/fonts';

const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** The permissions that the app's own code names, such as `IOS.CAMERA`. */
const permissionsAsked = ({ platform, modules }) =>
  new Set(
    modules
      .filter(({ name }) => !packageOf(name))
      .flatMap(({ text }) =>
        captures(
          text,
          new RegExp(`\\b${platform.toUpperCase()}\\.([A-Z_]+)`, 'g'),
        ),
      ),
  );

/** `assets` stands in for mobile/bundled, which may hold another park's map. */
function assertExist(files, assets) {
  assert.deepEqual(
    files
      .filter(file => !existsSync(file.replace(inMobile('bundled'), assets)))
      .map(file => `${file} is missing`),
    [],
  );
}

const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(file), true);

function checkAndroidResources(main) {
  const files = readdirSync(main, { recursive: true })
    .map(file => path.join(main, file))
    .filter(file => /\.(xml|png)$/.test(file));
  const defined = files.flatMap(file => {
    const [kind] = path.basename(path.dirname(file)).split('-');
    const values = file.endsWith('.xml') && readXml(file).resources;
    return values
      ? Object.entries(values).flatMap(([type, entries]) =>
          [entries].flat().map(({ name }) => `${type}/${name}`),
        )
      : `${kind}/${path.parse(file).name}`;
  });
  const used = files
    .filter(file => file.endsWith('.xml'))
    .flatMap(file => captures(readText(file), /[">]@(\w+\/\w+)/g));
  // Names that start with abc_ are AppCompat's.
  assert.deepEqual(
    used.filter(name => !defined.includes(name) && !name.includes('/abc_')),
    [],
  );
}

function android(bundle, assets) {
  const scripts = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
  const paths = scripts.flatMap(script =>
    captures(
      readText('android', script),
      /(?:file|Build|srcDir)\("(\.\.\/.*?)"/g,
    )
      .filter(file => !file.includes('/generated/'))
      .map(file => inMobile('android', script, '..', file)),
  );
  assertExist(paths, assets);

  const main = inMobile('android/app/src/main');
  checkAndroidResources(main);
  const { manifest } = readXml(path.join(main, 'AndroidManifest.xml'));
  const declared = manifest['uses-permission'].map(({ name }) => name);
  const asked = permissionsAsked(bundle);
  for (const name of asked) {
    assert.ok(
      declared.includes(`android.permission.${name}`),
      `The manifest lacks ${name}`,
    );
  }
  return `${paths.length} Gradle paths, the resources and ${asked.size} permissions`;
}

function checkIosPermission(name, info) {
  const handler = name
    .toLowerCase()
    .replace(/(?:^|_)(.)/g, (_, letter) => letter.toUpperCase());
  assert.match(
    readText('ios/Podfile'),
    new RegExp(`setup_permissions.*\\b${handler}\\b`),
  );
  const source = readText(
    `../node_modules/react-native-permissions/ios/${handler}/RNPermissionHandler${handler}.mm`,
  );
  for (const key of captures(source, /"(NS\w+UsageDescription)"/g)) {
    assert.ok(info[key], `Info.plist lacks ${key}`);
  }
}

function ios(bundle, assets) {
  const file = inMobile('ios/ParkGuide.xcodeproj/project.pbxproj');
  const { objects: sections } = xcode.project(file).parseSync().hash.project;
  const objects = Object.assign({}, ...Object.values(sections));
  const all = isa =>
    Object.values(objects).filter(object => object.isa === isa);
  assert.deepEqual(
    captures(readText(file), /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]),
    [],
  );

  const built = [
    ...all('PBXSourcesBuildPhase'),
    ...all('PBXResourcesBuildPhase'),
  ]
    .flatMap(phase => phase.files)
    .map(({ value }) => inMobile('ios', objects[objects[value].fileRef].path));
  assertExist([...built, inMobile('bundled/atlas/atlas.json')], assets);
  assert.ok(built.includes(inMobile('bundled/atlas')), 'The map is left out');
  for (const version of all('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
  )) {
    assert.equal(
      version,
      readJson('package.json').version,
      'MARKETING_VERSION is not the version in mobile/package.json',
    );
  }

  const info = plist.parse(readText('ios/ParkGuide/Info.plist'));
  const fonts = [...built, ...readdirSync(inMobile(ICON_FONTS))]
    .filter(name => name.endsWith('.ttf'))
    .map(name => path.basename(name));
  assert.deepEqual(info.UIAppFonts, fonts);
  const asked = permissionsAsked(bundle);
  asked.forEach(name => checkIosPermission(name, info));
  readXml('ios/ParkGuide/LaunchScreen.storyboard');
  return `${built.length} Xcode files, the fonts and ${asked.size} permissions`;
}

export const checkProject = (bundle, assets) =>
  ({ android, ios })[bundle.platform](bundle, assets);
