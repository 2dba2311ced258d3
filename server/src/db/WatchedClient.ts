import pg, { type ClientConfig } from 'pg';

/**
 * Left to its defaults, PostgreSQL would keep the locks of a frozen server for ever, and those of
 * one that was cut off for two hours. Meanwhile no other server could write to those lines.
 */
const SESSION_SETTINGS = {
  idle_in_transaction_session_timeout: '10s',
  tcp_user_timeout: '10s',
  tcp_keepalives_idle: '5s',
  tcp_keepalives_interval: '1s',
};

const CLIENT_SETTINGS: ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 5_000,
};

/** What every pool connects with, so that either end gives up on the other within seconds. */
export class WatchedClient extends pg.Client {
  static readonly open = new Set<WatchedClient>();
  backendPid?: number;

  constructor(config?: ClientConfig) {
    super({ ...config, ...CLIENT_SETTINGS });
    WatchedClient.open.add(this);
    this.once('end', () => WatchedClient.open.delete(this));
    // Its queries fail with the same error. Unheard, the event would end the process.
    this.on('error', () => {});
  }

  async setUpSession(): Promise<void> {
    const { rows } = await this.query<{ pid: number }>(
      'SELECT pg_backend_pid() AS pid, set_config(key, value, false) FROM json_each_text($1)',
      [SESSION_SETTINGS],
    );
    this.backendPid = rows[0]?.pid;
  }

  /** Unlike `end`, this waits for no goodbye, and its pool takes it for a lost connection. */
  hangUp(): void {
    this.connection.stream.destroy();
  }
}
