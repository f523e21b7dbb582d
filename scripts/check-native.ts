// Checks the native configuration and the iOS bundle, without Xcode.
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './check-native/checkAutolinking';
import { checkBundle } from './check-native/checkBundle';
import { checkXcodeProject } from './check-native/checkXcodeProject';

const temporaryDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'holdpace-native-')));

try {
  checkXcodeProject(path.join(temporaryDirectory, 'project'));
  console.log('The watch target is embedded, and both targets have their capabilities.');
  checkAutolinking();
  console.log('Both native modules are autolinked.');
  checkBundle(path.join(temporaryDirectory, 'bundle'));
  console.log('The iOS bundle holds nothing from dev/.');
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
