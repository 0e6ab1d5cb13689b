import QRCode from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_SIZE = 6;
const [BLACK, WHITE, NEUTRAL_CHROMA] = [16, 235, 128];

function renderFrame(text: string): Buffer {
  const { modules } = QRCode.create(text);
  const left = (WIDTH - modules.size * MODULE_SIZE) / 2;
  const top = (HEIGHT - modules.size * MODULE_SIZE) / 2;
  const luma = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 0; y < modules.size * MODULE_SIZE; y++) {
    for (let column = 0; column < modules.size; column++) {
      const offset = (top + y) * WIDTH + left + column * MODULE_SIZE;
      if (modules.get(Math.floor(y / MODULE_SIZE), column)) luma.fill(BLACK, offset, offset + MODULE_SIZE);
    }
  }
  return Buffer.concat([Buffer.from('FRAME\n'), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

/** Returns a Y4M video that shows `text` as a QR code. */
export function renderQrVideo(text: string): Buffer {
  return Buffer.concat([Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\n`), renderFrame(text)]);
}
