import type { Entry } from '@turnlark/rules/types/entry';
import type { GestureResponderEvent } from 'react-native';
import type { TakeAction } from '@/features/guest/useTakeAction';
import type { MoveTo } from './useMoveTo';

/** What a row asks of its list. */
export interface RowCommands {
  press(entry: Entry, event: GestureResponderEvent): void;
  longPress(entry: Entry): void;
  takeNextAction: TakeAction;
  takeQuickAction: TakeAction;
  chooseMove(entry: Entry): void;
  moveTo: MoveTo;
}
