export function addDelay<Arguments extends unknown[], Result>(
  callback: (...values: Arguments) => Promise<Result>,
  delayMs: number,
) {
  return jest.fn(async (...values: Arguments) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return callback(...values);
  });
}
