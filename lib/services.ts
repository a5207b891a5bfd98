/** Everything that the app takes from outside. An entry point builds these and hands them to App. */
import type { ComponentType, ReactElement } from 'react';

import type { Point } from '@/contract/listing';

import type { Vector } from './geo';
import type { Region } from './map/camera';
import type { Portal } from './portal/portal';

export type Stop = () => void;

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One flat folder. Files go by name, because the folder itself moves when iOS updates an app. */
export interface FileStore {
  names(): Promise<string[]>;
  /** Zero for a file that is not there. */
  size(name: string): Promise<number>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Does nothing for a file that is not there. */
  remove(name: string): Promise<void>;
  uri(name: string): Promise<string>;
  base64(name: string): Promise<string>;
}

export interface Fix extends Point {
  /** Metres. */
  accuracy: number | null;
  /** Metres a second. */
  speed: number | null;
  /** Degrees from true north. Negative when the phone cannot tell. */
  course: number | null;
  /** Milliseconds since 1970. */
  time: number;
}

export interface LocationPermission {
  granted: boolean;
  canAskAgain: boolean;
  android?: { accuracy: 'fine' | 'coarse' | 'none' };
  ios?: { accuracy: 'full' | 'reduced' };
}

export interface LocationService {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  isSwitchedOn(): Promise<boolean>;
  watch(accuracy: 'good' | 'best', onFix: (fix: Fix) => void): Promise<Stop>;
  openSettings(page: 'permission' | 'switch'): Promise<void>;
}

/** The part of an expo-sensors sensor that the app uses. */
export interface MotionSensor {
  isAvailableAsync(): Promise<boolean>;
  setUpdateInterval(ms: number): void;
  addListener(listener: (reading: Vector) => void): { remove(): void };
}

export interface HtmlViewProps {
  /** A whole document. None of its own scripts may run. */
  html: string;
  label: string;
  height: number;
  onContentHeight: (height: number) => void;
  /** Called in place of following a link. */
  onLink: (href: string) => void;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  latest: Date;
  /** Called with nothing when the user backs out. */
  onDone: (date?: Date) => void;
}

export interface MapPin {
  /** Changes whenever the look does. */
  key: string;
  point: Point;
  label: string;
  look: ReactElement;
  onPress?: () => void;
}

export interface MapSurfaceProps {
  /** Where to look. The map moves whenever this is a new object. */
  goal: Region;
  pins: MapPin[];
  onRegionChange: (region: Region) => void;
}

export interface BaseMap {
  View: ComponentType<MapSurfaceProps & { isOnline: boolean }>;
  /** The operator's tiles, which are kept for offline use once they have been seen. */
  tiles?: {
    attribution: string;
    maxZoom: number;
    isSaved(zoom: number, x: number, y: number): boolean;
  };
  clearTiles(): void;
}

export interface Services {
  openDatabase(): Promise<SqlConnection>;
  portal: Portal;
  secrets: KeyValueStore;
  preferences: KeyValueStore;
  imageFiles: FileStore;
  fetchImage(url: string, signal: AbortSignal): Promise<Response>;
  watchOnline(listener: (isOnline: boolean) => void): Stop;
  location: LocationService;
  /** Decides the accelerometer's sign. */
  platform: string;
  magnetometer: MotionSensor;
  accelerometer: MotionSensor;
  /** The phone's language codes, most wanted first. */
  languages(): string[];
  browser: {
    open(url: string): Promise<unknown>;
    callbackUrl(): string;
    /** The address that the page returned to, or null if the user closed it. */
    authorize(url: string): Promise<string | null>;
  };
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null where the platform's map cannot be shown. */
  baseMap: BaseMap | null;
}
