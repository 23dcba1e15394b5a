import type { Unsubscribe } from '../../device/core';
import type { Services } from '../createServices';

export const startPushDelivery: (services: Services) => Unsubscribe = () => () => undefined;
