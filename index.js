import {registerRootComponent} from 'expo';
// First, so that its handlers catch an error in a later import.
import {crashReporter} from '~native/crashReporter';
import CachedImage from '~native/CachedImage';
import {camera} from '~native/camera/camera';
import {config} from '~native/config';
import {connectivity} from '~native/connectivity';
import {files} from '~native/files';
import {geolocation} from '~native/geolocation';
import {settings} from '~native/settings';
import {share} from '~native/share';
import {splash} from '~native/splash';
import {tokenStore} from '~native/tokenStore';
import App from './src/App';

const adapters = {
  camera,
  config,
  connectivity,
  crashReporter,
  files,
  geolocation,
  Image: CachedImage,
  settings,
  share,
  splash,
  tokenStore,
};

const Root = () => <App adapters={adapters} />;

registerRootComponent(Root);
