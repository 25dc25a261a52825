/** Every environment variable that the project reads. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_FIRMWARE_FEED_URL?: string;

    DATABASE_URL?: string;
    PORT?: string;
    PUBLIC_URL?: string;
    INIT_CWD?: string;

    CI?: string;
    CHROMIUM_PATH?: string;
    PATH?: string;
  }
}
