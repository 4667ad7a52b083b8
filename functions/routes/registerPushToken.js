import { ALERT_TYPES } from '@swathline/domain/alerts.js';
import { array, boolean, object, string } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { storePushToken } from '../services/push.js';

const input = object({
  token: string().required().max(4096),
  muted: array(string().required().oneOf(ALERT_TYPES)).max(ALERT_TYPES.length).default([]),
  forget: boolean().default(false),
});

export const registerPushToken = callable({ role: null, input }, storePushToken);
