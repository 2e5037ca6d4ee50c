import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsForeground } from '../../selectors/device';

import { useServices } from './useServices';

/**
 * `status` is null until the first read. It is read again on return from the system settings.
 * @param {'camera' | 'microphone'} device
 */
export function useDevicePermission(device) {
  const { camera } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState(null);

  useEffect(() => {
    camera.getPermission(device).then(setStatus);
  }, [camera, device, isForeground]);

  return {
    status,
    requestPermission: () => camera.requestPermission(device).then(setStatus),
  };
}
