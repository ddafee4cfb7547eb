export interface SiteSettings {
  /** The app's bundle id and package name. */
  appId: string;
  /** Who runs the service, as the privacy policy and the terms name them. */
  operator: string;
  contactEmail: string;
  appleTeamId?: string;
  /** The app's number in the App Store. */
  appleAppId?: number;
  androidFingerprints?: string[];
}
