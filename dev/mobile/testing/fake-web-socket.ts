export class FakeWebSocket {
  /** Every socket that the app opened in this test, oldest first. */
  static readonly instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentFrames: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text: string): void {
    this.sentFrames.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  deliverFrame(frame: unknown): void {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }
}
