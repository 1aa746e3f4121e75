import { NativeModules } from 'react-native';
import { isAndroid } from '../system';
import { AppState } from './appState';
import { RNAudioRecord } from './audioRecord';
import { RNDeviceInfo } from './deviceInfo';
import { RNDocumentPicker } from './documentPicker';
import { RNFSManager } from './fs';
import { RNFusedLocation } from './geolocation';
import { HeadlessJsTaskSupport } from './headlessTasks';
import { HtmlToPdf } from './htmlToPdf';
import { NitroModules } from './nitroSqlite';
import { NotifeeApiModule } from './notifee';
import { RNPermissions } from './permissions';
import { RNShare } from './share';
import { RNSound } from './sound';
import { RNZipArchive } from './zipArchive';

const constants = {
  ...NativeModules.PlatformConstants.getConstants(),
  ...(isAndroid ? { Version: 36 } : { osVersion: '26.0' }),
};
NativeModules.PlatformConstants.getConstants = () => constants;

// Libraries look their native modules up as they load, so this file is imported before any of them.
Object.assign(NativeModules, {
  AppState,
  HeadlessJsTaskSupport,
  HtmlToPdf,
  NitroModules,
  NotifeeApiModule,
  RNAudioRecord,
  RNDeviceInfo,
  RNDocumentPicker,
  RNFSManager,
  RNFusedLocation,
  RNGestureHandlerModule: {},
  RNPermissions,
  RNShare,
  RNSound,
  RNZipArchive,
});
