/**
 * The device capabilities that an entry point passes to `registerApp`. `createDeviceServices`
 * implements them for a phone. Screens read them with `useServices`, thunks as the extra argument.
 *
 * @typedef {object} Services
 * @property {Config} config
 * @property {Clock} clock
 * @property {() => string} createId Returns a random UUID.
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {(url: string, token: string) => WebSocket} openWebSocket
 * @property {Storage} storage
 * @property {SecureStorage} secureStorage
 * @property {{ addListener: (listener: (isOnline: boolean) => void) => Unsubscribe }} network
 *   Calls `listener` with the current value, then on each change.
 * @property {{ addListener: (listener: (isForeground: boolean) => void) => Unsubscribe }} appState
 *   Calls `listener` with the current value, then on each change.
 * @property {Links} links
 * @property {Notifications} notifications
 * @property {BackgroundTask} backgroundTask
 * @property {{ readText: () => Promise<string>, writeText: (text: string) => Promise<void> }} clipboard
 * @property {{ playSuccess: () => void, playSelection: () => void }} haptics
 * @property {Sharing} sharing
 * @property {Camera} camera
 * @property {MediaPicker} mediaPicker
 * @property {DraftFiles} draftFiles
 * @property {Uploader} uploader
 * @property {ImageCache} imageCache
 * @property {Identity} identity
 * @property {{ recordError: (error: Error) => void }} crashReporter Reports type and stack, never the message.
 * @property {{ hideSplashScreen: () => void, keepAwake: () => Unsubscribe }} display
 * @property {import('react').ComponentType<TimePickerProps>} TimePicker
 * @property {import('react').ComponentType<VideoPlayerProps>} VideoPlayer
 */

/** @typedef {() => void} Unsubscribe */

/**
 * @typedef {object} Config
 * @property {string} apiUrl Origin of the API and of the server's pages, without a trailing slash.
 * @property {string} appVersion
 * @property {'ios' | 'android'} platform
 */

/**
 * @typedef {object} Clock
 * @property {() => number} getNow Epoch milliseconds.
 * @property {() => string} getTimeZone The current IANA name, never cached.
 * @property {() => boolean} uses24HourClock
 * @property {(listener: () => void) => Unsubscribe} addListener Calls `listener` on each new minute.
 */

/**
 * @typedef {Pick<import('@react-native-async-storage/async-storage').AsyncStorageStatic,
 *   'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiRemove'>} Storage
 * @typedef {Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>} SecureStorage
 */

/**
 * @typedef {object} Links
 * @property {(listener: (url: string) => void) => Unsubscribe} addListener Calls `listener` with
 *   the launch URL and each later one. The OS can report one URL both ways.
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => Promise<void>} openAppSettings
 */

/**
 * @typedef {object} AppNotification
 * @property {string} id Reusing an id replaces that notification.
 * @property {'reminder' | 'update'} kind Selects the channel.
 * @property {string} title Plain text.
 * @property {string} body Plain text.
 * @property {Record<string, string>} data
 * @property {SnoozeOption[]} [actions]
 * @property {boolean} [isSilent]
 *
 * @typedef {'oneHour' | 'tomorrow'} SnoozeOption
 *
 * @typedef {object} NotificationEvent
 * @property {'press' | 'action' | 'delivered'} type
 * @property {SnoozeOption} [action]
 * @property {{ id: string, data: Record<string, string> }} notification
 *
 * @typedef {object} NotificationSettings
 * @property {boolean} isAuthorized Also false before the first request.
 * @property {boolean} isReminderChannelBlocked
 * @property {boolean} isExactTimingEnabled Always true on iOS.
 *
 * @typedef {object} Notifications
 * @property {(labels: Record<'reminder' | 'update' | SnoozeOption, string>) => Promise<void>} configureChannels
 *   Creates the Android channels and iOS categories. Precedes any notification.
 * @property {() => Promise<NotificationSettings>} getSettings
 * @property {() => Promise<void>} requestPermission
 * @property {() => Promise<void>} openSettings
 * @property {() => Promise<void>} openExactTimingSettings
 * @property {(notification: AppNotification, timestamp: number) => Promise<void>} scheduleNotification
 *   Rejects when `timestamp` is not in the future.
 * @property {(notification: AppNotification) => Promise<void>} displayNotification
 * @property {() => Promise<{ id: string, data: Record<string, string> }[]>} listScheduled
 * @property {() => Promise<{ id: string, data: Record<string, string> }[]>} listDisplayed
 * @property {(id: string) => Promise<void>} cancelNotification Scheduled or displayed.
 * @property {() => Promise<void>} cancelAllNotifications
 * @property {(handler: (event: NotificationEvent) => Promise<void>) => void} setEventHandler
 *   Receives foreground, background and cold-start events, each once.
 */

/**
 * @typedef {object} BackgroundTask
 * @property {(handler: () => Promise<void>) => void} setHandler Must run while the entry loads.
 * @property {() => Promise<void>} registerTask
 * @property {() => Promise<void>} unregisterTask
 */

/**
 * @typedef {object} Sharing
 * @property {(message: string) => Promise<void>} shareText
 * @property {(viewRef: import('react').RefObject) => Promise<void>} shareViewAsImage
 */

/**
 * @typedef {'granted' | 'undetermined' | 'denied'} PermissionStatus
 *
 * @typedef {object} Camera
 * @property {(device: 'camera' | 'microphone') => Promise<PermissionStatus>} getPermission
 * @property {(device: 'camera' | 'microphone') => Promise<PermissionStatus>} requestPermission
 * @property {import('react').ComponentType<{ isTorchOn: boolean, onScan: (text: string) => void,
 *   onUnavailable: () => void, style: object }>} QrScanner `onScan` repeats while a code is in view.
 * @property {import('react').ComponentType<{ ref: import('react').Ref<VideoRecorderHandle>,
 *   facing: 'front' | 'back', isMuted: boolean, onReady: () => void, onUnavailable: () => void,
 *   style: object }>} VideoRecorder
 *
 * @typedef {object} VideoRecorderHandle
 * @property {(maxDurationSeconds: number) => Promise<LocalMedia>} startRecording Resolves at the end.
 * @property {() => void} stopRecording
 */

/**
 * @typedef {object} LocalMedia
 * @property {'photo' | 'video'} mediaType
 * @property {string} uri
 * @property {string} mimeType
 * @property {number} byteCount
 * @property {number | null} durationSeconds Whole seconds, rounded down; null for a photo.
 *
 * @typedef {{ status: 'picked', media: LocalMedia } | { status: 'cancelled' | 'denied' | 'failed' }} PickResult
 *
 * @typedef {object} MediaPicker Photos are JPEGs of at most 2048 px.
 * @property {() => Promise<PickResult>} pickPhoto
 * @property {() => Promise<PickResult>} takePhoto
 * @property {() => Promise<PickResult>} pickVideo
 * @property {() => Promise<PickResult>} pickAvatar Crops to a square.
 */

/**
 * @typedef {object} DraftFiles Files that survive a restart. Persist the name, because the URI changes.
 * @property {(uri: string) => Promise<string>} saveFile Takes over the file and returns its name.
 * @property {(fileName: string) => string} getFileUri
 * @property {(fileName: string) => Promise<void>} deleteFile
 * @property {() => Promise<void>} deleteAllFiles Includes temporary picker, camera and share files.
 */

/**
 * @typedef {object} Uploader
 * @property {(request: { url: string, token: string, uri: string, mimeType: string, signal?: AbortSignal,
 *   onProgress?: (progress: { sentByteCount: number, totalByteCount: number }) => void })
 *   => Promise<{ status: number, body: string }>} uploadFile Sends the multipart field `file`.
 *   Resolves for any HTTP status; rejects on a network failure or an abort.
 */

/**
 * @typedef {{ uri: string, headers?: Record<string, string> }} MediaSource
 *
 * @typedef {object} ImageCache
 * @property {(source: MediaSource) => Promise<boolean>} prefetchImage Resolves false on failure.
 * @property {() => Promise<void>} clearImages
 */

/**
 * @typedef {object} Identity
 * @property {('apple' | 'google')[]} providers The providers that this build has a client id for.
 * @property {(provider: 'apple' | 'google') => Promise<{ idToken: string, nonce: string,
 *   authorizationCode?: string, displayName?: string } | null>} requestCredential Null if cancelled.
 */

/**
 * @typedef {object} TimePickerProps Stays mounted; shows the platform's picker while `isOpen`.
 * @property {boolean} isOpen
 * @property {string} title
 * @property {string} value HH:mm
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * @typedef {object} VideoPlayerProps Loops, shows no controls and writes nothing to disk.
 * @property {MediaSource} source
 * @property {boolean} isPlaying
 * @property {boolean} isMuted
 * @property {'cover' | 'contain'} contentFit
 * @property {(status: 'loading' | 'ready' | 'error') => void} onStatusChange
 * @property {object} style
 */

export {};
