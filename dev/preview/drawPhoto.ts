import type { PickedFile } from '@/lib/adapters/mediaPicker';

const WIDTH = 2400;
const HEIGHT = 1800;
const PETAL_COLORS = ['#E4572E', '#F3A712', '#C2559B', '#FFFFFF'];

let photoCount = 0;

/** Stands in for the camera with a picture of a flower bed, which differs each time. */
export async function drawPhoto(): Promise<PickedFile> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Canvas has no 2d context');
  photoCount += 1;

  const fillEllipse = (color: string, x: number, y: number, width: number, height = width) => {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(x, y, width, height, 0, 0, 2 * Math.PI);
    context.fill();
  };

  context.fillStyle = '#BFE0F2';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  fillEllipse('#FCE9A8', 500 + ((photoCount * 700) % 1500), 340, 170);
  fillEllipse('#8DBF7A', 500, 1500, 1500, 620);
  fillEllipse('#5E9C58', 2000, 1800, 1700, 680);
  for (let index = 0; index < 5; index += 1) {
    const x = 360 + index * 420;
    const y = 820 + (((index + photoCount) * 190) % 470);
    context.fillStyle = '#2F6B3C';
    context.fillRect(x - 12, y, 24, HEIGHT - y);
    const petalColor = PETAL_COLORS[(index + photoCount) % PETAL_COLORS.length] ?? '#FFFFFF';
    for (let angle = 0; angle < 2 * Math.PI; angle += Math.PI / 3) {
      fillEllipse(petalColor, x + 95 * Math.cos(angle), y + 95 * Math.sin(angle), 62);
    }
    fillEllipse('#5B3A1E', x, y, 52);
  }

  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), name: `IMG_${photoCount}.jpg`, mime: blob.type };
}
