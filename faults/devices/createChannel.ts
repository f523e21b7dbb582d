import type { Random } from '../../dev/synthetic';
import type { LinkFaults } from '../steps';

export const NO_LINK_FAULTS: LinkFaults = { dropRate: 0, duplicateRate: 0, maxDelayS: 0 };

/** Holds messages in flight, and drops, duplicates and delays them. */
export interface Channel<Message> {
  setFaults(faults: LinkFaults): void;
  /** Returns false if `message` is dropped. */
  sendMessage(message: Message): boolean;
  /** Removes and returns the first message whose delay has elapsed. */
  takeDueMessage(): Message | undefined;
  countInFlight(): number;
  countSent(): number;
}

export function createChannel<Message>(random: Random, getTimeS: () => number): Channel<Message> {
  const inFlight: { message: Message; dueS: number }[] = [];
  let faults = NO_LINK_FAULTS;
  let sentCount = 0;

  function enqueueMessage(message: Message): void {
    // Cubing makes most delays short and a few long.
    inFlight.push({ message, dueS: getTimeS() + Math.floor(random() ** 3 * faults.maxDelayS) });
  }

  return {
    setFaults(newFaults) {
      faults = newFaults;
    },
    sendMessage(message) {
      sentCount++;
      if (random() < faults.dropRate) return false;
      enqueueMessage(message);
      if (random() < faults.duplicateRate) enqueueMessage(message);
      return true;
    },
    takeDueMessage() {
      const index = inFlight.findIndex(({ dueS }) => dueS <= getTimeS());
      return index === -1 ? undefined : inFlight.splice(index, 1)[0].message;
    },
    countInFlight: () => inFlight.length,
    countSent: () => sentCount,
  };
}
