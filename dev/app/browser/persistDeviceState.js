const STORAGE_KEY = 'preview.deviceState';

function restoreDeviceState({ clock, camera, notifications }, state) {
  clock.advanceBy(state.clockOffsetMs);
  clock.setTimeZone(state.timeZoneOverride ?? clock.getTimeZone());
  for (const [device, status] of Object.entries(state.cameraPermissions)) {
    camera.setPermission(device, status);
  }
  notifications.setPermission(state.notificationPermission);
  notifications.restoreNotifications(state);
  notifications.deliveries.push(...state.deliveries);
}

/** Carries across a page reload the state that a phone's OS keeps across an app restart. */
export function persistDeviceState(services) {
  const { clock, camera, notifications } = services;
  const browserTimeZone = clock.getTimeZone();

  const savedState = JSON.parse(localStorage.getItem(STORAGE_KEY));
  if (savedState) {
    restoreDeviceState(services, savedState);
  }

  function saveDeviceState() {
    const timeZone = clock.getTimeZone();
    const state = {
      clockOffsetMs: clock.getOffsetMs(),
      timeZoneOverride: timeZone === browserTimeZone ? null : timeZone,
      cameraPermissions: camera.getPermissions(),
      notificationPermission: notifications.getPermission(),
      scheduled: notifications.getScheduled(),
      displayed: notifications.getDisplayed(),
      deliveries: notifications.deliveries,
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  saveDeviceState();
  window.addEventListener('pagehide', () => {
    // `localStorage.clear()` followed by a reload must yield a new device.
    if (localStorage.getItem(STORAGE_KEY)) {
      saveDeviceState();
    }
  });
}
