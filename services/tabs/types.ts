/** The other copies of the app that share this one's storage. */
export interface Tabs {
  tell(topic: string, message: unknown): void;
  listen<Message>(topic: string, listener: (message: Message) => void): () => void;
  /** Takes or renews the turn to send queued edits. False while another tab has it. */
  takeTurn(): boolean;
  endTurn(): void;
}
