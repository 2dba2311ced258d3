import type { Channel } from '@turnlark/rules/types/message';
import type { ChannelTraits, Parts } from '../parts';

/** Undefined for a channel that no gateway serves. */
export function traitsOf({ gateway }: Parts, channel: Channel): ChannelTraits | undefined {
  return gateway && (gateway.channels ? gateway.channels[channel] : {});
}
