import { z } from 'zod';

import { intervalPlanSchema } from './intervalPlan';
import {
  countSchema,
  idSchema,
  quantitySchema,
  runEnvironmentSchema,
  timestampSchema,
} from './primitives';
import { runSchema } from './run';
import { syncedSettingsSchema } from './settings';
import { targetWindowSchema } from './targetWindow';

export const PROTOCOL_VERSION = 1;

const settingsPayloadSchema = z.object({
  /** Changes whenever the sender holds something that the receiver may lack. */
  revisionId: idSchema,
  settings: syncedSettingsSchema,
});
export type SettingsPayload = z.infer<typeof settingsPayloadSchema>;

const startPayloadSchema = z.object({
  requestId: idSchema,
  window: targetWindowSchema,
  environment: runEnvironmentSchema,
  plan: intervalPlanSchema.optional(),
});
export type StartPayload = z.infer<typeof startPayloadSchema>;

const liveRunSchema = z.object({
  runId: idSchema,
  start: timestampSchema,
  /** Absent in a step with no cues. */
  window: targetWindowSchema.optional(),
  /** Absent while muted or without signal. */
  cueState: z.enum(['inRange', 'tooHigh', 'tooLow', 'paused']).optional(),
  /** The word on the watch's screen. */
  statusLabel: z.string(),
  /** In s/km for a pace window, else in bpm. */
  displayedValue: quantitySchema.optional(),
  /** For example "Work 2/4". */
  stepLabel: z.string().optional(),
  durationS: countSchema,
  distanceM: quantitySchema,
  secondsInWindow: countSchema,
  secondsMoving: countSchema,
});
export type LiveRun = z.infer<typeof liveRunSchema>;

const statusPayloadSchema = z.object({
  /** The other device's `revisionId` that the sender last merged and stored. */
  acknowledgedRevisionId: idSchema.optional(),
  /** From the phone: runs that it has stored or deleted, which the watch need not keep. */
  acknowledgedRunIds: z.array(idSchema).optional(),
  /** The remaining fields come from the watch. */
  pendingRunIds: z.array(idSchema).optional(),
  phase: z.enum(['idle', 'running', 'paused', 'ended']).optional(),
  missingPermission: z.enum(['health', 'location']).optional(),
  liveRun: liveRunSchema.optional(),
});
export type StatusPayload = z.infer<typeof statusPayloadSchema>;

const envelopeSchema = z.object({
  protocolVersion: z.literal(PROTOCOL_VERSION),
  sentAt: timestampSchema,
});

export const watchMessageSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.literal('settings'), payload: settingsPayloadSchema }),
  envelopeSchema.extend({ type: z.literal('start'), payload: startPayloadSchema }),
  envelopeSchema.extend({ type: z.literal('status'), payload: statusPayloadSchema }),
  envelopeSchema.extend({ type: z.literal('runSaved'), payload: runSchema }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;
