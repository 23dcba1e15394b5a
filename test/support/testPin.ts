export const TEST_PIN = '2580';
