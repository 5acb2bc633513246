/** For each file of the built list, a function that gives its Metro asset. */
declare const assets: Record<string, (() => number) | undefined>;
export default assets;
