import Piscina from 'piscina';

type Options = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

/** Worker threads that run a TypeScript file's default export. */
export const workerPool = <Input, Output>(file: string, options: Options) =>
  new Piscina<Input, Output>({
    filename: file,
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    ...options,
  });
