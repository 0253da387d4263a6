import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';

setUpPhoneApp();

const ADVERT = 'https://lotto.example/gewinnspiel';
let asked;

beforeEach(() => {
  asked = [];
  app.intercept = async ({ url, data }, send) => {
    if (url === '/receipt-checks') asked.push(JSON.parse(data).orderNumber);
    return send();
  };
});

async function openScanner(camera) {
  phone.camera = camera;
  await app.start();
  await app.tap('tab-check');
}

const scanning = () => screen.queryByTestId('camera') !== null;

/** The camera reports each code in view, here on ten frames a second, for as long as it runs. */
async function holdUp(codes, ms) {
  for (let elapsed = 0; elapsed < ms && scanning(); elapsed += 100) {
    jest.setSystemTime(Date.now() + 100);
    const { onBarcodeScanned } = screen.getByTestId('camera').props;
    await app.rest(() => codes.forEach((data) => onBarcodeScanned({ data })));
  }
  await app.rest();
}

describe('scanning', () => {
  test('a partial read is not taken for an order, and the whole one is checked once', async () => {
    await openScanner('granted');
    await holdUp(['12345678'], 200);
    expect(asked).toEqual([]);
    await holdUp(['1234567890', '1234567890'], 1000);
    expect(asked).toEqual(['1234567890']);
    expect(screen.getByText('1234567890', { exact: false })).toBeOnTheScreen();
  });

  test("an advert's code beside the barcode is passed over", async () => {
    await openScanner('granted');
    await holdUp([ADVERT], 500);
    expect(screen.queryByText('Code not readable, enter number')).toBeNull();
    await holdUp([ADVERT, '1234567890'], 1000);
    expect(asked).toEqual(['1234567890']);
  });

  test('a code without an order number says so, and the camera goes on looking', async () => {
    await openScanner('granted');
    await holdUp([ADVERT], 2500);
    expect(screen.getByText('Code not readable, enter number')).toBeOnTheScreen();
    expect(screen.getByTestId('enter-manually')).toBeOnTheScreen();
    await holdUp(['1234567890'], 1000);
    expect(asked).toEqual(['1234567890']);
  });

  test('after Back the same receipt waits a moment, and another does not', async () => {
    await openScanner('granted');
    await holdUp(['1234567890'], 1000);
    await app.tap('back');
    await holdUp(['1234567890'], 2000);
    expect(asked).toHaveLength(1);
    await holdUp(['1234567890'], 2000);
    await app.tap('back');
    await holdUp(['2234567890'], 1000);
    expect(asked).toEqual(['1234567890', '1234567890', '2234567890']);
  });

  test('ten seconds without a read point to typing', async () => {
    await openScanner('granted');
    expect(screen.queryByTestId('enter-manually')).toBeNull();
    const due = setTimeout.mock.calls.findLast(([, ms]) => ms === 10_000);
    await app.rest(due[0]);
    expect(screen.getByText('No barcode found yet', { exact: false })).toBeOnTheScreen();
    expect(scanning()).toBe(true);
    await app.tap('enter-manually');
    expect(screen.getByTestId('order-number')).toBeOnTheScreen();
  });
});

describe("the camera's permission", () => {
  if (Platform.OS === 'android') {
    test('is asked for again once "Only this time" has run out', async () => {
      await openScanner('denied');
      expect(screen.getByTestId('enter-manually')).toBeOnTheScreen();
      await app.tap('allow-camera');
      expect(scanning()).toBe(true);
    });

    test('is asked for again from Settings too', async () => {
      phone.camera = 'denied';
      await app.start();
      await app.tap('open-settings', 'Camera');
      expect(screen.getByText('Allowed')).toBeOnTheScreen();
    });
  }

  test('refused for good, leaves the settings and typing', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    phone.cameraAnswer = 'denied';
    await openScanner('undetermined');
    await app.tap('allow-camera');
    // Android asks twice.
    if (Platform.OS === 'android') await app.tap('allow-camera');
    expect(screen.getByTestId('camera-denied')).toHaveTextContent(/Scanning needs the camera/);
    expect(screen.queryByTestId('allow-camera')).toBeNull();
    await app.tap('camera-settings');
    expect(openSettings).toHaveBeenCalled();
    phone.camera = 'granted';
    await app.foreground();
    expect(scanning()).toBe(true);
  });
});
