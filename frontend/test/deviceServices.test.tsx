import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AndroidDateTimePicker } from '../src/services/device/AndroidDateTimePicker';
import { cameraQrScanner } from '../src/services/device/cameraQrScanner';
import { deleteExportFiles } from '../src/services/device/exportFiles';
import { IosDateTimePicker } from '../src/services/device/IosDateTimePicker';
import { systemDocumentPrinter } from '../src/services/device/systemDocumentPrinter';
import { systemNetworkStatus } from '../src/services/device/systemNetworkStatus';
import { systemShareSheet } from '../src/services/device/systemShareSheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('./support/fakeServices').FakeDateTimePicker,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-network');
jest.mock('expo-print');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('cameraQrScanner', () => {
  it.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'denied' },
    { granted: false, canAskAgain: false, expected: 'blocked' },
  ])('reports the permission as $expected', async ({ expected, ...response }) => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

    expect(await cameraQrScanner.requestPermission()).toBe(expected);
  });
});

describe('systemDocumentPrinter', () => {
  const htmlDocument = { fileName: 'Loops.pdf', html: '<p>Loops</p>' };

  function rejectPrinting(code: string) {
    jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  }

  it('resolves when the print dialog is dismissed', async () => {
    rejectPrinting('ERR_PRINT_INCOMPLETE');

    await expect(systemDocumentPrinter.printDocument(htmlDocument)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    rejectPrinting('ERR_PRINTING_JOB_FAILED');

    await expect(systemDocumentPrinter.printDocument(htmlDocument)).rejects.toThrow('JOB_FAILED');
  });
});

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

describe('systemShareSheet', () => {
  it('replaces path separators in a file name', async () => {
    await systemShareSheet.shareCsvFile({ fileName: '../9/B.csv', content: 'Name' });

    expect(getSharedFile().name).toBe('.._9_B.csv');
  });

  it('overwrites an earlier file of the same name', async () => {
    await systemShareSheet.shareCsvFile({ fileName: 'Loops.csv', content: 'Name,Score' });

    await systemShareSheet.shareCsvFile({ fileName: 'Loops.csv', content: 'Name' });

    expect(await getSharedFile().text()).toBe('Name');
  });
});

describe('deleteExportFiles', () => {
  it('deletes a shared CSV file', async () => {
    await systemShareSheet.shareCsvFile({ fileName: 'Loops.csv', content: 'Name' });

    deleteExportFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  it('deletes a shared PDF file', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.create();
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri });
    await systemDocumentPrinter.sharePdf({ fileName: 'Loops.pdf', html: '<p>Loops</p>' });

    deleteExportFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  it('does not throw when the export directory is missing', () => {
    deleteExportFiles();

    expect(deleteExportFiles).not.toThrow();
  });
});

describe('systemNetworkStatus', () => {
  const listener = jest.fn();

  it('reports a connection when the state cannot be read', async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('unavailable'));

    await act(async () => systemNetworkStatus.subscribe(listener));

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('discards the initial state when a change arrives first', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
    systemNetworkStatus.subscribe(listener);
    const [emitChange] = jest.mocked(addNetworkStateListener).mock.lastCall;

    await act(async () => emitChange({ isConnected: false }));

    expect(listener.mock.calls).toEqual([[false]]);
  });
});

describe('date and time pickers', () => {
  const props = {
    initialDate: new Date('2030-03-02T18:00'),
    minimumDate: new Date('2030-03-01T12:00'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };

  function confirmAndroidDialog(expectedMode: string, timestamp: string) {
    const [{ mode, onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    expect(mode).toBe(expectedMode);
    act(() => onValueChange({}, new Date(timestamp)));
  }

  it('confirms on Android after the date dialog and the time dialog', () => {
    render(<AndroidDateTimePicker {...props} />);

    confirmAndroidDialog('date', '2030-03-05T18:00');
    confirmAndroidDialog('time', '2030-03-05T09:30');

    expect(props.onConfirm.mock.calls).toEqual([[new Date('2030-03-05T09:30')]]);
  });

  it('clamps a time before minimumDate on Android', () => {
    render(<AndroidDateTimePicker {...props} />);

    confirmAndroidDialog('date', '2030-03-01T18:00');
    confirmAndroidDialog('time', '2030-03-01T09:30');

    expect(props.onConfirm).toHaveBeenCalledWith(props.minimumDate);
  });

  it('confirms the selected date on iOS when Done is pressed', async () => {
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <IosDateTimePicker {...props} />
      </SafeAreaInsetsContext>
    );
    const selectedDate = new Date('2030-03-05T09:30');

    fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', {}, selectedDate);
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[selectedDate]]);
  });
});
