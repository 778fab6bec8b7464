type NumberArray = Float64Array | Float32Array | Int32Array | Uint32Array | Uint8Array;

const INITIAL_CAPACITY = 1024;

/** An append-only list of numbers in a typed array, which lives outside the JavaScript heap. */
export class GrowableArray<Values extends NumberArray> {
  length = 0;
  private values: Values;
  private readonly ArrayType: new (length: number) => Values;

  constructor(ArrayType: new (length: number) => Values) {
    this.ArrayType = ArrayType;
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new this.ArrayType(Math.ceil(this.length * 1.5));
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length++] = value;
  }

  get(index: number): number {
    return this.values[index];
  }

  /** Returns a view of the values pushed so far, without copying them. */
  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}
