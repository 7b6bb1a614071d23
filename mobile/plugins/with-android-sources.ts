import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/** Copies the Kotlin and XML files that the other plugins refer to into the Android project. */
const withAndroidSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { projectRoot, platformProjectRoot } = project.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/android'),
        path.join(platformProjectRoot, 'app/src/main'),
        { recursive: true },
      );
      return project;
    },
  ]);

export default withAndroidSources;
