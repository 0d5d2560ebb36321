/* NativeWind's Tailwind process looks for its configuration in the working directory, which can be dev/. */
@config './tailwind.config.ts';

@tailwind base;
@tailwind components;
@tailwind utilities;
