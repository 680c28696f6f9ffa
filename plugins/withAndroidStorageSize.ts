import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** A ceiling, not a reservation. AsyncStorage's own is 6 MB, which a large account passes. */
const STORAGE_MB = 1024;

const withAndroidStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return mod;
  });

export default withAndroidStorageSize;
