export interface Move {
  name: 'front' | 'up' | 'down' | 'back';
  to: number;
}

/** The moves that are open to a guest without dragging. */
export function movesFrom(position: number, lineLength: number): Move[] {
  const moves: Move[] = [
    { name: 'front', to: 1 },
    { name: 'up', to: position - 1 },
    { name: 'down', to: position + 1 },
    { name: 'back', to: lineLength },
  ];
  return moves.filter(({ to }) => to !== position && to >= 1 && to <= lineLength);
}
