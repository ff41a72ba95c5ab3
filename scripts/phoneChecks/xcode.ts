import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

import { PBXFileReference, XcodeProject } from '@bacons/xcode';

import { filesIn, found, read } from './files';

const BUILT_FROM = /\.(swift|mm|storyboard|wav|xcprivacy)$/;

/** The files in each target's build phases, by the target's name. */
function membersOf(ios: string): Map<string, string[]> {
  const project = XcodeProject.open(`${ios}/Denk.xcodeproj/project.pbxproj`);
  return new Map(
    project.rootObject.props.targets.map(({ props }) => [
      props.name,
      props.buildPhases
        .flatMap(phase => phase.props.files)
        .flatMap(({ props: { fileRef } }) =>
          PBXFileReference.is(fileRef) ? fileRef.getRealPath() : [],
        ),
    ]),
  );
}

export function xcodeFaults(root: string): string[] {
  const ios = resolve(root, 'ios');
  const fonts = filesIn(resolve(root, 'assets/fonts'), /\.ttf$/);
  const needed = {
    Denk: [
      ...filesIn(join(ios, 'Denk'), BUILT_FROM),
      ...fonts,
      join(ios, 'DenkCountdown/MealAttributes.swift'),
      'BUILT_PRODUCTS_DIR/DenkCountdown.appex',
    ],
    DenkCountdown: filesIn(join(ios, 'DenkCountdown'), BUILT_FROM),
  };
  const targets = membersOf(ios);
  const info = read(join(ios, 'Denk/Info.plist'));
  const [scene] = found(info, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);

  return [
    ...Object.entries(needed).flatMap(([target, paths]) =>
      paths
        .filter(path => !targets.get(target)?.includes(path))
        .map(path => `${path} is not in the ${target} target`),
    ),
    ...[...targets.values()]
      .flat()
      .filter(path => !path.startsWith('BUILT_') && !existsSync(path))
      .map(path => `${path} is in the Xcode project, but not on disk`),
    ...fonts
      .filter(path => !info.includes(`>${basename(path)}<`))
      .map(path => `${path} is not in UIAppFonts`),
    ...(needed.Denk.includes(join(ios, `Denk/${scene}.swift`))
      ? []
      : ['Info.plist names no scene delegate that exists']),
  ];
}
